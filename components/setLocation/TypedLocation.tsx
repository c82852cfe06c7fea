import { type ReactNode, useState } from 'react';

import { Action } from '@/components/common/Action';
import { Field } from '@/components/common/Field';
import { Loaded } from '@/components/common/Loaded';
import { Type } from '@/components/common/Type';
import { PointPlate } from '@/components/setLocation/PointPlate';
import { useTownlandAt } from '@/hooks/useAreas';
import { useStrings } from '@/hooks/useSettings';
import { formatDegrees } from '@/utils/coordinates/degrees';
import type { LatLon } from '@/utils/geometry/outline';
import type { SimulatedLocation } from '@/utils/location/position';
import { refusalStrings } from '@/utils/strings/refusals';
import { setLocationStrings } from '@/utils/strings/setLocation';
import { readTypedLocation } from '@/utils/typedLocation/readTypedLocation';

/** Longer text, such as a link, would crowd the Compass's banner. */
const MAX_LABEL_LENGTH = 40;

export function TypedLocation({
  onChoose,
}: {
  onChoose: (location: SimulatedLocation) => void;
}): ReactNode {
  const strings = useStrings(setLocationStrings);
  const refusals = useStrings(refusalStrings);
  const [text, setText] = useState('');
  // Half-typed text is not yet wrong, so a refusal waits for Save.
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const reading = readTypedLocation(text);
  const refusal = 'refusal' in reading && text === refusedText ? refusals[reading.refusal] : null;

  function save(): void {
    if ('refusal' in reading) return setRefusedText(text);
    const typed = text.trim().replace(/\s+/g, ' ');
    onChoose({
      ...reading,
      label: typed.length > MAX_LABEL_LENGTH ? formatDegrees(reading) : typed,
    });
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
  return (
    <Loaded query={useTownlandAt(point)}>{(townland) => <PointPlate townland={townland} />}</Loaded>
  );
}
