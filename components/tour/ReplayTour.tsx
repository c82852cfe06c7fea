import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Action } from '@/components/common/Action';
import { Overlay } from '@/components/common/Overlay';
import { useColours } from '@/components/theme/tokens';
import { Tour } from '@/components/tour/Tour';
import { useStrings } from '@/hooks/useSettings';
import { settingsStrings } from '@/utils/strings/settings';

/** A button that shows the tour over the screen that it is on. */
export function ReplayTour(): ReactNode {
  const { replayTour } = useStrings(settingsStrings);
  const { ground } = useColours();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Action label={replayTour} onPress={() => setOpen(true)} />
      {isOpen && (
        <Overlay label={replayTour} onClose={close}>
          <View style={{ flex: 1, backgroundColor: ground, paddingTop: top }}>
            <Tour onFinish={close} />
          </View>
        </Overlay>
      )}
    </>
  );
}
