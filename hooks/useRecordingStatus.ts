import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useLocation } from '@/hooks/useLocation';
import { useSetting } from '@/hooks/useSettings';
import { useIsWalking } from '@/hooks/useWalk';
import { type RecordingStatus, recordingStatusOf } from '@/utils/userData/recordingStatus';

export function useRecordingStatus(): RecordingStatus {
  const { userData, visitRecorder } = useApp();
  const recording = {
    isOn: useSetting('recordVisits')[0],
    isWalking: useIsWalking(),
    isHolding: useStore(visitRecorder.isHolding),
    hasUnsaved: useStore(userData.hasUnsaved),
  };
  return useLocation((location) => recordingStatusOf(location, recording));
}
