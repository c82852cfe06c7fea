import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconAction } from '@/components/common/Action';
import { Header } from '@/components/common/Header';
import { useStrings } from '@/hooks/useSettings';
import { navigationStrings } from '@/utils/strings/navigation';

/** The header of a screen that covers the tabs. Far along a trail, it also leads straight back to them. */
export function StackHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const { home } = useStrings(navigationStrings);
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key));
  return (
    <Header title={title} onBack={navigation.goBack}>
      {children}
      {depth > 1 && (
        <IconAction
          icon="home"
          label={home}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </Header>
  );
}
