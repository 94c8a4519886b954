import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import {
  clearFileSystem,
  createCodedError,
  createFile,
  listNames,
} from '@/tests/support/expoFileSystem';

import { printer } from './printer';
import type { PageSetup } from './types';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 400 }));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({ Inter_600SemiBold: 600 }));
jest.mock('@expo-google-fonts/inter/700Bold', () => ({ Inter_700Bold: 700 }));

const HTML = '<head></head>';
const A4: PageSetup = { paperSize: 'a4', marginPoints: 36 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  clearFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: createFile(Paths.cache, 'random-name.pdf', 'pdf data').uri,
    numberOfPages: 1,
  }));
});

afterEach(() => jest.useRealTimers());

test('passes margins as an option on iOS, and as an @page rule on Android', async () => {
  await printer.createPdf(HTML, A4, 'cache/a.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: HTML, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: {
        html: '<head><style>@page { size: a4; margin: 36pt; }</style></head>',
        textZoom: 100,
      },
    }),
  });
});

test('passes the size of US Letter', async () => {
  await printer.createPdf(HTML, { ...A4, paperSize: 'letter' }, 'cache/a.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 612, height: 792 }),
  );
});

test('moves the output over an existing destination', async () => {
  createFile(Paths.cache, 'a.pdf', 'old data');

  await printer.createPdf(HTML, A4, 'cache/a.pdf');

  expect(listNames(Paths.cache)).toEqual(['a.pdf']);
  expect(await new File(Paths.cache, 'a.pdf').text()).toBe('pdf data');
});

test('rejects when rendering fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('render failed'));

  await expect(printer.createPdf(HTML, A4, 'cache/a.pdf')).rejects.toThrow('render failed');
});

test('starts the next render only after a hung one times out', async () => {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => undefined));
  const results = Promise.allSettled([
    printer.createPdf(HTML, A4, 'cache/a.pdf'),
    printer.createPdf(HTML, A4, 'cache/b.pdf'),
  ]);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('prints a PDF by its URI', async () => {
  await printer.printPdf('cache/a.pdf');

  expect(printAsync).toHaveBeenCalledWith({ uri: `${Paths.cache.uri}a.pdf` });
});

test('resolves when the print view is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printPdf('cache/a.pdf')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = createCodedError('ERR_PRINTING_JOB_FAILED');
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(printer.printPdf('cache/a.pdf')).rejects.toBe(error);
});

test('reads each font weight from its downloaded asset', async () => {
  jest.mocked(Asset.fromModule).mockImplementation((moduleId) => {
    const { uri } = createFile(Paths.cache, `${moduleId}.ttf`, `font ${moduleId}`);
    return { localUri: null, downloadAsync: async () => ({ localUri: uri }) } as never;
  });

  expect(await printer.loadFonts()).toEqual({
    400: btoa('font 400'),
    600: btoa('font 600'),
    700: btoa('font 700'),
  });
});
