import { type ReactNode, useState } from 'react';

import { Action } from '@/components/common/Action';
import { BothNames } from '@/components/common/BothNames';
import { Field } from '@/components/common/Field';
import { Loaded } from '@/components/common/Loaded';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useTownlandAt } from '@/hooks/useAreas';
import { useStrings } from '@/hooks/useSettings';
import type { LatLon } from '@/utils/geometry/outline';
import type { SetLocation } from '@/utils/location/position';
import { commonStrings } from '@/utils/strings/common';
import { refusalStrings } from '@/utils/strings/refusals';
import { setLocationStrings } from '@/utils/strings/setLocation';
import { readTypedLocation } from '@/utils/typedLocation/readTypedLocation';

export function TypedLocation({
  onChoose,
}: {
  onChoose: (location: SetLocation) => void;
}): ReactNode {
  const strings = useStrings(setLocationStrings);
  const refusals = useStrings(refusalStrings);
  const [text, setText] = useState('');
  // Half-typed text is not yet wrong, so a refusal waits for Save.
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const reading = readTypedLocation(text);
  const refusal = 'refusal' in reading && text === refusedText ? refusals[reading.refusal] : null;

  function save(): void {
    if ('refusal' in reading) setRefusedText(text);
    else onChoose({ ...reading, label: text.trim().replace(/\s+/g, ' ') });
  }

  return (
    <>
      {/* The full keyboard: the iOS number pad has no minus, and grid references have letters. */}
      <Field
        label={strings.field}
        error={refusal}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        autoCapitalize="characters"
        returnKeyType="done"
      />
      {'refusal' in reading ? (
        <Type kind="small" tone="muted">
          {strings.hint}
        </Type>
      ) : (
        <Preview {...reading} />
      )}
      <Action isMain label={strings.save} onPress={save} />
    </>
  );
}

function Preview(point: LatLon): ReactNode {
  const strings = useStrings(setLocationStrings);
  const { county } = useStrings(commonStrings);
  return (
    <Loaded query={useTownlandAt(point)}>
      {(townland) => (
        <Plate kind="plate" testID="preview">
          {townland ? (
            <>
              <Type kind="label" tone="muted">
                {strings.pointIsIn}
              </Type>
              <BothNames {...townland} size="medium" />
              <Type tone="muted">{county(townland)}</Type>
            </>
          ) : (
            <Type>{strings.pointIsOutside}</Type>
          )}
        </Plate>
      )}
    </Loaded>
  );
}
