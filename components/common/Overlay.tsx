import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers its screen, and closes when a link or the browser's Back brings up another. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  // There is none during the first tour.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
