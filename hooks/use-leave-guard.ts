import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `isGuarded`, an attempt to leave the screen becomes a question for the caller to show. */
export function useLeaveGuard(isGuarded: boolean) {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<{ leave(): void; stay(): void }>();
  usePreventRemove(isGuarded, ({ data }) =>
    setQuestion({ leave: () => navigation.dispatch(data.action), stay: () => setQuestion(undefined) }),
  );
  return question;
}
