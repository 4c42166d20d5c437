import { formatInstant, formatPhone, formatPlate } from '@tutanak/domain';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useDocument, useEditor } from '../../parts/report/use-report.ts';
import { useKeepAwake } from '../../parts/use-display.ts';
import { isClosed, ownerOf, ownSection, shownReport } from '../../reports/shown-report.ts';
import { useDevice } from '../../session/runtime.ts';
import { Button, Card, showGoodNews, Text } from '../../ui/index.ts';

/** Words to copy onto paper, for the owner of a parked car. */
export function WindscreenNote(): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const { current } = useEditor();
  const [asksForPhone] = useState(() => ownSection(current()).phone === '' && !isClosed(current()));
  useKeepAwake();

  const note = useDocument((document) => {
    const { fullName, section } = ownerOf(document);
    // Its reader is the other car's owner, whatever language this driver uses.
    return t('alone.note', {
      lng: 'tr',
      time: formatInstant(shownReport(document).scene.occurredAt),
      name: fullName || '…',
      plate: formatPlate(section.plate) || '…',
      phone: formatPhone(section.phone) || '…',
      policy: [section.insurerName, section.policyNo].filter(Boolean).join(', ') || '…',
    });
  });

  async function copy(): Promise<void> {
    await otherApps.copy(note);
    showGoodNews(t('alone.noteCopied'));
  }

  return (
    <>
      {asksForPhone && <SectionField field="phone" />}
      <Card fill="primaryTint">
        <Text variant="strong" selectable>
          {note}
        </Text>
        <Button kind="plain" icon={Copy} label={t('alone.copyNote')} onPress={copy} />
      </Card>
    </>
  );
}
