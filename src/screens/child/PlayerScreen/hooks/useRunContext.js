import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useActivity } from '../../../../hooks/useActivity';
import { useServices } from '../../../../hooks/useServices';
import { openRun } from '../../../../state/runs';
import { createRunRecorder } from '../runRecorder';

/**
 * Opens the run once. Returns `{activity, context, hasFailed}`, where `context` is null while
 * loading, and then the result of `openRun` with `activity` and `recorder`.
 */
export function useRunContext({ activityId, assignmentId }) {
  const dispatch = useDispatch();
  const { clock, createId } = useServices();
  // A teacher's edit of the activity applies to the next run.
  const [activity] = useState(useActivity(activityId));
  const [result, setResult] = useState({ context: null, hasFailed: !activity });

  useEffect(() => {
    if (!activity) {
      return;
    }
    dispatch(openRun({ activity, assignmentId })).then(
      opened => {
        const recorder = createRunRecorder(opened, {
          dispatch,
          clock,
          createId,
        });
        setResult({
          context: { ...opened, activity, recorder },
          hasFailed: false,
        });
      },
      () => setResult({ context: null, hasFailed: true }),
    );
  }, [dispatch, clock, createId, activity, assignmentId]);

  // Android's Back button also leaves a complete run, which still earns its stamp.
  const recorder = result.context?.recorder;
  useEffect(() => recorder?.finishIfComplete, [recorder]);

  return { activity, ...result };
}
