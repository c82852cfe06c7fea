import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { GUTTER } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { privacyStrings } from '@/utils/strings/privacy';

/** A button that opens the whole policy, with no connection needed. */
export function PrivacyPolicy(): ReactNode {
  const { title, sections } = useStrings(privacyStrings);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Action label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {Object.values(sections).map(({ heading, body }) => (
            <View key={heading} style={styles.section}>
              <Type kind="strong" role="heading">
                {heading}
              </Type>
              <Type>{body}</Type>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
