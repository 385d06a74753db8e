import { router } from 'expo-router';

import { ReminderList } from '@/components/reminders/ReminderList';
import { Screen } from '@/components/shell/Screen';
import { AddButton } from '@/components/ui/AddButton';

import { GoalCard } from './GoalCard';

export const GoalsScreen = () => (
  <Screen
    title="Goals & reminders"
    overlay={<AddButton label="New reminder" onPress={() => router.navigate('/reminder')} />}
  >
    <GoalCard />
    <ReminderList />
  </Screen>
);
