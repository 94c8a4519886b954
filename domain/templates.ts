import type { Polarity } from './polarity';

interface TemplateCategory {
  /** Fixed across templates and releases, so that a renamed category is still matched. */
  id: string;
  name: string;
  behaviours: { templateKey: string; name: string; polarity: Polarity }[];
}

export interface BehaviourTemplate {
  name: string;
  categories: TemplateCategory[];
}

export const DEFAULT_TEMPLATE: BehaviourTemplate = {
  name: 'Default',
  categories: [
    {
      id: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7001',
      name: 'Learning',
      behaviours: [
        { templateKey: 'on-task', name: 'On task', polarity: 'positive' },
        { templateKey: 'great-answer', name: 'Great answer', polarity: 'positive' },
        { templateKey: 'good-question', name: 'Good question', polarity: 'positive' },
        { templateKey: 'excellent-work', name: 'Excellent work', polarity: 'positive' },
        { templateKey: 'off-task', name: 'Off task', polarity: 'negative' },
        { templateKey: 'calling-out', name: 'Calling out', polarity: 'negative' },
      ],
    },
    {
      id: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7002',
      name: 'Effort',
      behaviours: [
        { templateKey: 'strong-effort', name: 'Strong effort', polarity: 'positive' },
        { templateKey: 'homework-done', name: 'Homework done', polarity: 'positive' },
        { templateKey: 'unfinished-work', name: 'Unfinished work', polarity: 'negative' },
        { templateKey: 'no-homework', name: 'No homework', polarity: 'negative' },
      ],
    },
    {
      id: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7003',
      name: 'Respect',
      behaviours: [
        { templateKey: 'helping-others', name: 'Helping others', polarity: 'positive' },
        { templateKey: 'kind-words', name: 'Kind words', polarity: 'positive' },
        { templateKey: 'good-listening', name: 'Good listening', polarity: 'positive' },
        { templateKey: 'teamwork', name: 'Teamwork', polarity: 'positive' },
        { templateKey: 'disrupting-others', name: 'Disrupting others', polarity: 'negative' },
        { templateKey: 'unkind-words', name: 'Unkind words', polarity: 'negative' },
        {
          templateKey: 'ignoring-instructions',
          name: 'Ignoring instructions',
          polarity: 'negative',
        },
        { templateKey: 'unsafe-behaviour', name: 'Unsafe behaviour', polarity: 'negative' },
      ],
    },
    {
      id: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7004',
      name: 'Readiness',
      behaviours: [
        { templateKey: 'ready-to-learn', name: 'Ready to learn', polarity: 'positive' },
        { templateKey: 'tidy-workspace', name: 'Tidy workspace', polarity: 'positive' },
        { templateKey: 'calm-start', name: 'Calm start', polarity: 'positive' },
        { templateKey: 'taking-the-lead', name: 'Taking the lead', polarity: 'positive' },
        { templateKey: 'late', name: 'Late', polarity: 'negative' },
        { templateKey: 'missing-equipment', name: 'Missing equipment', polarity: 'negative' },
      ],
    },
  ],
};
