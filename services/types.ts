import type { ComponentType } from 'react';

import type { PaperSize } from '@/domain/settings';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens a connection, and creates the file if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /**
   * Renames the closed database and its WAL files by appending `suffix`, so that the next
   * `openConnection` call creates an empty database. Deletes nothing.
   */
  renameWithSuffix(suffix: string): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

export interface Lifecycle {
  /** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
}

/** A path under one of the two storage roots. Absolute paths change on iOS with each update. */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface FileEntry {
  name: string;
  byteCount: number;
}

/** Writes and moves create missing parent directories. */
export interface FileStore {
  /** Replaces the file with the concatenated UTF-8 `chunks`. Not atomic. */
  writeText(path: FilePath, chunks: Iterable<string> | AsyncIterable<string>): Promise<void>;
  /** Replaces the file with the decoded bytes. Not atomic. */
  writeBase64(path: FilePath, base64: string): Promise<void>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  /** Resolves to null if the file does not exist. */
  getByteCount(path: FilePath): Promise<number | null>;
  /** Lists files in no particular order. A missing directory is empty. */
  listFiles(directory: FilePath): Promise<FileEntry[]>;
  /** Rejects if `destination` exists. */
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
}

export interface PickedDocument extends FileEntry {
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's cached copy. Call it whether or not the file was read. */
  deleteCopy(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ImagePicker {
  /**
   * Resolves to a base64 PNG whose longer side is at most `maxSidePixels`, or to null if the user
   * cancels. Rejects if the image cannot be decoded.
   */
  pickPng(maxSidePixels: number): Promise<string | null>;
}

export type MimeType = 'application/pdf' | 'application/json' | 'text/csv';

export interface Sharing {
  /** Opens the share sheet. Also resolves on cancel, so it never proves that a copy exists. */
  shareFile(path: FilePath, mimeType: MimeType): Promise<void>;
  /** Copies the file to a directory that the user picks. Never overwrites an existing file. */
  saveFile(path: FilePath, mimeType: MimeType): Promise<'saved' | 'cancelled'>;
}

export interface PageSetup {
  paperSize: PaperSize;
  marginPoints: number;
}

/** Base64 TrueType data for each bundled font weight. */
export type EmbeddedFonts = Record<400 | 600 | 700, string>;

/** Runs one print job at a time, with a timeout. */
export interface Printer {
  loadFonts(): Promise<EmbeddedFonts>;
  /**
   * Prints `html` to `destination`, replacing an existing file. Applies `pageSetup` in the way
   * that the platform requires, so `html` has a `</head>` tag and no `@page` rule.
   */
  createPdf(html: string, pageSetup: PageSetup, destination: FilePath): Promise<void>;
  /** Opens the system's print view. Also resolves on cancel. */
  printPdf(path: FilePath): Promise<void>;
}

/** `blocked` means that only the system's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the scheduled reminder. `reminder.date` must be in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
}

export interface Links {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the configured store page, or else requests the system's rating prompt. */
  openRating(): Promise<'opened' | 'unavailable'>;
}

/** The picker is mounted while it is open. Values are `yyyy-MM-dd` or `HH:mm`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** Applies to the `date` mode only. */
  maximumDate?: string;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes, with or without a change. */
  onClose(): void;
}

export interface DeviceServices {
  databaseFile: DatabaseFile;
  clock: Clock;
  lifecycle: Lifecycle;
  createId(): string;
  files: FileStore;
  documentPicker: DocumentPicker;
  imagePicker: ImagePicker;
  sharing: Sharing;
  printer: Printer;
  notifications: Notifications;
  links: Links;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
