import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { expireNotice } from '../domain/timer';
import { selectTimer, updateTimer } from '../state/timer';

/**
 * The timer that a screen's indicator shows, or null. An ended timer expires only when a
 * screen gains focus, so the layout never changes while a screen is in use.
 */
export function useIndicatedTimer() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(updateTimer(expireNotice));
    }, [dispatch]),
  );
  return useSelector(selectTimer);
}
