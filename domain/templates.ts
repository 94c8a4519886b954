import type { Polarity } from './polarity';

export interface TemplateBehaviour {
  /** Has one meaning, polarity and category in every template, because logs refer to the row. */
  templateKey: string;
  name: string;
  polarity: Polarity;
}

interface TemplateCategory {
  /** Fixed across templates and releases, so that a renamed category is still matched. */
  id: string;
  name: string;
  behaviours: TemplateBehaviour[];
}

export interface BehaviourTemplate {
  name: string;
  description: string;
  categories: TemplateCategory[];
}

const CATEGORY_IDS = {
  learning: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7001',
  effort: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7002',
  respect: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7003',
  readiness: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7004',
  playtime: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7005',
  standards: '6f1c0a52-3b7e-4d19-9a41-0c5e8d2b7006',
};

/** `namesByKey` maps each polarity's template keys to behaviour names, in display order. */
function defineCategory(
  key: keyof typeof CATEGORY_IDS,
  name: string,
  namesByKey: Record<Polarity, Record<string, string>>,
): TemplateCategory {
  const listBehaviours = (polarity: Polarity): TemplateBehaviour[] =>
    Object.entries(namesByKey[polarity]).map(([templateKey, behaviourName]) => ({
      templateKey,
      name: behaviourName,
      polarity,
    }));
  return {
    id: CATEGORY_IDS[key],
    name,
    behaviours: [...listBehaviours('positive'), ...listBehaviours('negative')],
  };
}

export const DEFAULT_TEMPLATE: BehaviourTemplate = {
  name: 'Default',
  description: 'The everyday list that suits any age.',
  categories: [
    defineCategory('learning', 'Learning', {
      positive: {
        onTask: 'On task',
        greatAnswer: 'Great answer',
        goodQuestion: 'Good question',
        excellentWork: 'Excellent work',
      },
      negative: { offTask: 'Off task', callingOut: 'Calling out' },
    }),
    defineCategory('effort', 'Effort', {
      positive: { strongEffort: 'Strong effort', homeworkDone: 'Homework done' },
      negative: { unfinishedWork: 'Unfinished work', noHomework: 'No homework' },
    }),
    defineCategory('respect', 'Respect', {
      positive: {
        helpingOthers: 'Helping others',
        kindWords: 'Kind words',
        goodListening: 'Good listening',
        teamwork: 'Teamwork',
      },
      negative: {
        disruptingOthers: 'Disrupting others',
        unkindWords: 'Unkind words',
        ignoringInstructions: 'Ignoring instructions',
        unsafeBehaviour: 'Unsafe behaviour',
      },
    }),
    defineCategory('readiness', 'Readiness', {
      positive: {
        readyToLearn: 'Ready to learn',
        tidyWorkspace: 'Tidy workspace',
        calmStart: 'Calm start',
        takingTheLead: 'Taking the lead',
      },
      negative: { late: 'Late', missingEquipment: 'Missing equipment' },
    }),
  ],
};

const PRIMARY_TEMPLATE: BehaviourTemplate = {
  name: 'Primary',
  description: 'Simple words for younger children, with playtime.',
  categories: [
    defineCategory('learning', 'Learning', {
      positive: {
        onTask: 'On task',
        excellentWork: 'Wonderful work',
        greatReading: 'Great reading',
        handUp: 'Hand up',
      },
      negative: { offTask: 'Off task', callingOut: 'Calling out' },
    }),
    defineCategory('effort', 'Effort', {
      positive: { strongEffort: 'Trying hard', havingAGo: 'Having a go' },
      negative: { unfinishedWork: 'Unfinished work' },
    }),
    defineCategory('respect', 'Respect', {
      positive: {
        helpingOthers: 'Helping others',
        kindWords: 'Kind words',
        goodManners: 'Good manners',
      },
      negative: { unkindWords: 'Unkind words', ignoringInstructions: 'Not following instructions' },
    }),
    defineCategory('readiness', 'Readiness', {
      positive: { tidyWorkspace: 'Tidying up', liningUp: 'Lining up well' },
      negative: { outOfSeat: 'Out of seat' },
    }),
    defineCategory('playtime', 'Playtime', {
      positive: { sharing: 'Sharing', includingOthers: 'Including others' },
      negative: { roughPlay: 'Rough play', notTakingTurns: 'Not taking turns' },
    }),
  ],
};

const SECONDARY_TEMPLATE: BehaviourTemplate = {
  name: 'Secondary',
  description: 'Independent study, deadlines and school standards.',
  categories: [
    defineCategory('learning', 'Learning', {
      positive: {
        onTask: 'On task',
        greatAnswer: 'Strong answer',
        independentWork: 'Independent work',
        joiningDiscussion: 'Joining discussion',
      },
      negative: { offTask: 'Off task', talkingOverOthers: 'Talking over others' },
    }),
    defineCategory('effort', 'Effort', {
      positive: {
        homeworkDone: 'Homework done',
        actingOnFeedback: 'Acting on feedback',
        extraStudy: 'Extra study',
      },
      negative: { noHomework: 'No homework', missedDeadline: 'Missed deadline' },
    }),
    defineCategory('respect', 'Respect', {
      positive: { helpingOthers: 'Helping others', teamwork: 'Teamwork' },
      negative: {
        disruptingOthers: 'Disrupting others',
        inappropriateLanguage: 'Inappropriate language',
      },
    }),
    defineCategory('readiness', 'Readiness', {
      positive: { readyToLearn: 'Ready to learn', takingTheLead: 'Leadership' },
      negative: { late: 'Late to lesson', missingEquipment: 'Missing equipment' },
    }),
    defineCategory('standards', 'Standards', {
      positive: { roleModel: 'Role model', schoolCommunity: 'Helping the school' },
      negative: { phoneOut: 'Phone out', incorrectUniform: 'Incorrect uniform' },
    }),
  ],
};

export const TEMPLATES = [DEFAULT_TEMPLATE, PRIMARY_TEMPLATE, SECONDARY_TEMPLATE];
