import {
  formatCoordinates,
  formatInstant,
  formatPartyField,
  scenarioCarName,
  scenarioTitle,
  wholeStatement,
  type Language,
  type PartySection,
  type ScenarioChoice,
  type Scene,
  type SceneEntry,
  type SectionEntry,
} from '@tutanak/domain';
import type { i18n as I18n } from 'i18next';
import type { Fact } from '../../ui/index.ts';

// An entry reads the same in the report and in the list of what has changed.

export function sceneFact({ t }: I18n, scene: Scene, entry: SceneEntry): Fact {
  switch (entry) {
    case 'occurredAt':
      return { label: t('scene.time'), value: formatInstant(scene.occurredAt) };
    case 'addressText':
      return { label: t('scene.address'), value: scene.addressText };
    case 'district':
    case 'province':
      return { label: t(`scene.${entry}`), value: scene[entry] };
    case 'road':
      return { label: t('scene.road'), value: scene.road ? t(`road.${scene.road}`) : '' };
    case 'coordinates':
      return {
        label: t('scene.coordinates'),
        value: scene.coordinates ? formatCoordinates(scene.coordinates) : '',
      };
  }
}

export function sectionFact(i18n: I18n, section: PartySection, entry: SectionEntry): Fact {
  const { t } = i18n;
  const { scenario, circumstances, damageZones, impactPoint, witnesses } = section;
  switch (entry) {
    case 'foreignPlate':
      return {
        label: t('details.foreignPlate'),
        value: t(section.foreignPlate ? 'review.yes' : 'review.no'),
      };
    case 'vehicleKind':
      return {
        label: t('details.vehicleKind'),
        value: section.vehicleKind ? t(`vehicleKind.${section.vehicleKind}`) : '',
      };
    case 'statement':
      return {
        label: t('field.statement'),
        value: wholeStatement(section, i18n.language as Language),
      };
    case 'scenario':
      return { label: t('step.scenario'), value: scenario ? describeChoice(i18n, scenario) : '' };
    case 'circumstances':
      return {
        label: t('step.circumstances'),
        value: circumstances.map((circumstance) => t(`circumstance.${circumstance}`)).join('\n'),
      };
    case 'damageZones':
      return {
        label: t('damageStep.zones'),
        value: damageZones.map((zone) => t(`carPart.${zone}`)).join(', '),
      };
    case 'impactPoint':
      return {
        label: t('damageStep.impact'),
        value: impactPoint ? t(`carPart.${impactPoint}`) : '',
      };
    case 'witnesses':
      return {
        label: t('witness.title'),
        value: witnesses
          .map(({ name, phone, address }) => [name, phone, address].filter(Boolean).join(', '))
          .join('\n'),
      };
    default:
      return { label: t(`field.${entry}`), value: formatPartyField(entry, section[entry]) };
  }
}

function describeChoice(i18n: I18n, choice: ScenarioChoice): string {
  const language = i18n.language as Language;
  return i18n.t(choice.mirrored ? 'scenario.chosenMirrored' : 'scenario.chosen', {
    title: scenarioTitle(choice.id, language),
    car: scenarioCarName(choice, language),
  });
}
