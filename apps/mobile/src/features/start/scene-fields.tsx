import { useMutation } from '@tanstack/react-query';
import {
  formatInstant,
  hasPlace,
  isInFuture,
  MAX_ADDRESS_LENGTH,
  MAX_AREA_NAME_LENGTH,
  sceneAfter,
  type Scene,
} from '@tutanak/domain';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecked } from '../../parts/report/step-screen.tsx';
import { useDevice, useRuntime } from '../../session/runtime.ts';
import { Button, Card, Column, FieldError, Icon, Inline, Text, TextField } from '../../ui/index.ts';
import { findPlace, type SceneChange } from './find-place.ts';

/** Each field follows its own part of the scene, so a keystroke redraws the address alone. */
interface LiveScene {
  current: () => Scene;
  subscribe: (listener: () => void) => () => void;
}

interface SceneFieldsProps {
  scene: LiveScene;
  onChange: (change: SceneChange) => void;
  locateAtOnce?: boolean;
}

export function SceneFields({ onChange, ...rest }: SceneFieldsProps): ReactNode {
  const { clock } = useRuntime();
  const props = {
    ...rest,
    onChange: (change: SceneChange) =>
      onChange((scene) => sceneAfter(scene, change(scene), clock.now())),
  };
  return (
    <Card>
      <TimeField {...props} />
      <PlaceFields {...props} />
      <Inline gap="md">
        <AreaField {...props} area="district" />
        <AreaField {...props} area="province" />
      </Inline>
    </Card>
  );
}

function useScene<Value>(scene: LiveScene, select: (scene: Scene) => Value): Value {
  return useSyncExternalStore(scene.subscribe, () => select(scene.current()));
}

function TimeField({ scene, onChange }: SceneFieldsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { clock } = useRuntime();
  const [picking, setPicking] = useState(false);
  const time = useScene(scene, ({ occurredAt }) => occurredAt);
  return (
    <>
      <Inline gap="md">
        <Icon glyph={Clock} />
        <Column fill>
          <Text variant="strong" maxFontSizeMultiplier={1.7}>
            {formatInstant(time)}
          </Text>
        </Column>
        <Button
          kind="plain"
          label={t(picking ? 'common.done' : 'common.change')}
          spokenLabel={picking ? undefined : t('scene.changeTime')}
          onPress={() => setPicking(!picking)}
        />
      </Inline>
      {picking && (
        <DateTimePicker
          value={new Date(time)}
          latest={clock.now()}
          language={i18n.language}
          onChange={(picked) => onChange(() => ({ occurredAt: picked.toISOString() }))}
          onClose={() => setPicking(false)}
        />
      )}
      <FieldError error={isInFuture(time, clock.now()) ? t('failure.time_in_future') : null} />
    </>
  );
}

function PlaceFields({ scene, onChange, locateAtOnce = false }: SceneFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const hasPosition = useScene(scene, ({ coordinates }) => coordinates !== null);
  const {
    mutate: locate,
    isIdle,
    isPending,
    data: search,
  } = useMutation({ mutationFn: () => findPlace(location, scene.current(), onChange) });
  const [locateOnOpening] = useState(locateAtOnce && !hasPlace(scene.current()));

  useEffect(() => {
    if (locateOnOpening && isIdle) locate();
  }, [isIdle, locateOnOpening, locate]);

  return (
    <>
      {hasPosition ? (
        <Inline gap="md">
          <Icon glyph={MapPin} />
          <Column fill>
            <Text variant="strong">{t('scene.located')}</Text>
          </Column>
          <Button
            kind="plain"
            label={t('common.remove')}
            spokenLabel={t('scene.removeCoordinates')}
            onPress={() => onChange(() => ({ coordinates: null }))}
          />
        </Inline>
      ) : (
        <Button
          kind="secondary"
          icon={LocateFixed}
          busy={isPending}
          label={t(isPending ? 'scene.locating' : 'scene.locate')}
          onPress={locate}
        />
      )}
      <AddressField
        scene={scene}
        onChange={onChange}
        hint={t(search && search !== 'found' ? `scene.${search}` : 'scene.addressHint')}
      />
    </>
  );
}

function AddressField({ scene, onChange, hint }: SceneFieldsProps & { hint: string }): ReactNode {
  const { t } = useTranslation();
  const checked = useChecked();
  const text = useScene(scene, ({ addressText }) => addressText);
  const placeIsKnown = useScene(scene, hasPlace);
  return (
    <TextField
      label={t('scene.address')}
      hint={hint}
      error={checked && !placeIsKnown ? t('scene.placeNeeded') : null}
      value={text}
      onChangeText={(addressText) => onChange(() => ({ addressText }))}
      maxLength={MAX_ADDRESS_LENGTH}
      autoCapitalize="words"
      multiline
      hasNext
    />
  );
}

function AreaField({
  scene,
  onChange,
  area,
}: SceneFieldsProps & { area: 'district' | 'province' }): ReactNode {
  const { t } = useTranslation();
  const name = useScene(scene, (current) => current[area]);
  return (
    <Column fill>
      <TextField
        label={t(`scene.${area}`)}
        value={name}
        onChangeText={(typed) => onChange(() => ({ [area]: typed }))}
        maxLength={MAX_AREA_NAME_LENGTH}
        autoCapitalize="words"
        hasNext={area === 'district'}
      />
    </Column>
  );
}
