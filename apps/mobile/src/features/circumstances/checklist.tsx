import { CIRCUMSTANCE_GROUPS, CIRCUMSTANCES, ownMarks, type Circumstance } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor } from '../../parts/report/use-report.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Choice, FieldError, Fold, List, SPACE, toggled } from '../../ui/index.ts';

function useTicked(): Circumstance[] {
  return useDocument((document) => ownSection(document).circumstances);
}

export function Checklist({ facts }: { facts: Circumstance[] }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const ticked = useTicked();

  function toggle(fact: Circumstance): void {
    edit((document) => {
      const section = ownSection(document);
      const circumstances = toggled(CIRCUMSTANCES, section.circumstances, fact);
      return withPartyEdit(document, ownMarks(section, { circumstances }));
    });
  }

  return (
    <List>
      {facts.map((fact) => (
        <Choice
          key={fact}
          role="checkbox"
          label={t(`circumstance.${fact}`)}
          checked={ticked.includes(fact)}
          onPress={() => toggle(fact)}
        />
      ))}
    </List>
  );
}

/** Every fact that is offered, by topic. A shut topic shows what is ticked in it. */
export function FoldedChecklists({ except }: { except: Circumstance[] }): ReactNode {
  const { t } = useTranslation();
  const ticked = useTicked();
  return CIRCUMSTANCE_GROUPS.map(({ name, facts }) => {
    const offered = facts.filter((fact) => !except.includes(fact));
    const summary = offered
      .filter((fact) => ticked.includes(fact))
      .map((fact) => `✓ ${t(`circumstance.${fact}`)}`)
      .join('\n');
    return (
      <Fold
        key={name}
        title={t(`circumstances.group.${name}`)}
        summary={summary || t(`circumstances.groupHint.${name}`)}
      >
        <View style={styles.edgeToEdge}>
          <Checklist facts={offered} />
        </View>
      </Fold>
    );
  });
}

export function NothingTicked(): ReactNode {
  const { t } = useTranslation();
  const checked = useChecked();
  const ticked = useTicked();
  return <FieldError error={checked && ticked.length === 0 ? t('circumstances.needed') : null} />;
}

// The rows have their own padding, in place of the fold's.
const styles = StyleSheet.create({ edgeToEdge: { margin: -SPACE.lg } });
