import { SafetyNotice } from '@/components/safety/SafetyNotice';
import { goBack } from '@/components/shell/navigation';

export default function Safety() {
  return <SafetyNotice onAccept={goBack} />;
}
