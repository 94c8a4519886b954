import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { SaveFooter } from '@/components/SaveFooter';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useShowToast } from '@/contexts/toast';
import { planTemplate, type TemplatePlan } from '@/domain/templatePlan';
import { DEFAULT_TEMPLATE, TEMPLATES } from '@/domain/templates';
import { formatCount } from '@/domain/text';
import { useApplyTemplate } from '@/queries/behaviours';

import { BehaviourRow } from './BehaviourRow';
import { EditableLibrary } from './EditableLibrary';

const SEGMENTS = TEMPLATES.map((template) => ({ value: template, label: template.name }));

function PlanPreview({ newCategories, additions, renames }: TemplatePlan): ReactNode {
  return (
    <>
      {additions.length > 0 && (
        <RowGroup title={`Adds ${formatCount(additions.length, 'behaviour')}`}>
          {additions.map(({ templateKey, name, polarity, categoryId, categoryName }) => (
            <BehaviourRow
              key={templateKey}
              title={name}
              polarity={polarity}
              value={
                newCategories.some(({ id }) => id === categoryId)
                  ? `${categoryName} (new)`
                  : categoryName
              }
            />
          ))}
        </RowGroup>
      )}
      {renames.length > 0 && (
        <RowGroup title={`Renames ${formatCount(renames.length, 'behaviour')}`}>
          {renames.map(({ behaviour, newName }) => (
            <BehaviourRow
              key={behaviour.id}
              title={newName}
              subtitle={`Was ${behaviour.name}`}
              polarity={behaviour.polarity}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function TemplatesScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const applyTemplate = useApplyTemplate();
  const [template, setTemplate] = useState(DEFAULT_TEMPLATE);

  const applyAction = useAsyncAction(async () => {
    await applyTemplate.mutateAsync(template);
    closeScreen();
    showToast({ title: `${template.name} template applied` });
  });

  return (
    <EditableLibrary title="Templates">
      {(library) => {
        const plan = planTemplate(library, template);
        const hasChanges = plan.additions.length + plan.renames.length > 0;
        return (
          <Screen
            title="Templates"
            footer={hasChanges && <SaveFooter action={applyAction} label="Apply template" />}
          >
            <SegmentedControl
              label="Template"
              segments={SEGMENTS}
              value={template}
              onChange={setTemplate}
            />
            <Notice
              title={template.description}
              message="Nothing is removed, and anything you have changed stays as it is."
            />
            {hasChanges ? (
              <PlanPreview {...plan} />
            ) : (
              <StateMessage
                icon="checkmark-circle-outline"
                tone="positive"
                title="Nothing to add"
                message={`Your library already has the ${template.name} template. Choose another to see what it adds.`}
              />
            )}
          </Screen>
        );
      }}
    </EditableLibrary>
  );
}
