import { createToastHook } from '@gluestack-ui/toast';
import { useCallback } from 'react';
import Toast from '../components/basics/Toast.js';

const Plain = ({ children }) => children;

const useGluestackToast = createToastHook(Plain, Plain);

/** Returns `show(message, tone)`. A new message replaces the last, and a failure stays longer. */
export const useToast = () => {
  const { show, closeAll } = useGluestackToast();
  return useCallback(
    (message, tone = 'success') => {
      closeAll();
      show({
        placement: 'bottom',
        duration: tone === 'danger' ? 8000 : 3000,
        render: () => <Toast message={message} tone={tone} />,
      });
    },
    [show, closeAll],
  );
};
