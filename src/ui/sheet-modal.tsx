import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { Modal } from 'react-native';

type ModalState = { isVisible: boolean; onCloseRef: RefObject<(() => void) | null> };

const ModalContext = createContext<ModalState | null>(null);

type SheetModalProps = PropsWithChildren<{ label: string }>;

function NativeModal({ label, children }: SheetModalProps) {
  const [isVisible, setIsVisible] = useState(false);
  const onCloseRef = useRef<() => void>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsVisible(true)}
      onRequestClose={() => onCloseRef.current?.()}
    >
      <ModalContext value={{ isVisible, onCloseRef }}>{children}</ModalContext>
    </Modal>
  );
}

/**
 * The Modal of a Sheet. Sheets that replace each other share the outermost one, because iOS can
 * refuse to present a Modal while it dismisses another.
 */
export function SheetModal(props: SheetModalProps) {
  return use(ModalContext) ? props.children : <NativeModal {...props} />;
}

/** Calls `onShow` once the caller is visible in its SheetModal, and `onClose` on Android's Back. */
export function useModalEvents(onShow: (() => void) | undefined, onClose: () => void): void {
  const { isVisible, onCloseRef } = use(ModalContext) ?? {};
  const handleShow = useEffectEvent(() => onShow?.());
  useImperativeHandle(onCloseRef, () => onClose);
  useEffect(() => {
    if (isVisible) handleShow();
  }, [isVisible]);
}
