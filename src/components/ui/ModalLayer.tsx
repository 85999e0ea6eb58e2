import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { useFocusRestoration } from '@/hooks/useFocusRestoration';
import type { Unsubscribe } from '@/types/common';

import { InertView } from './InertView';

type ChildrenProps = { children: ReactNode };

const RegisterModalContext = createContext<(() => Unsubscribe) | null>(null);

/** Renders each `ModalPortal` above `children`, which are inert while one is mounted. */
export function ModalLayer({ children }: ChildrenProps): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);
  useFocusRestoration(modalCount > 0);

  return (
    <RegisterModalContext value={registerModal}>
      <Portal.Host>
        <InertView role="main" isInert={modalCount > 0} style={styles.content}>
          {children}
        </InertView>
      </Portal.Host>
    </RegisterModalContext>
  );
}

export function ModalPortal({ children }: ChildrenProps): ReactElement {
  const registerModal = use(RegisterModalContext);
  useLayoutEffect(() => registerModal?.(), [registerModal]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
