// Links two text inputs: returns props that give the first a Next key, and the second one's ref.
import { useMemo, useRef } from 'react';

export const useNextInput = () => {
  const nextInputRef = useRef(null);
  const nextKeyProps = useMemo(
    () => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => nextInputRef.current.focus(),
    }),
    [],
  );
  return [nextKeyProps, nextInputRef];
};
