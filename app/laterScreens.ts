// Every screen but Home, Run and the top of a tape's page. A browser fetches
// these as one file of their own, after the first screen shows. Only later.tsx
// may import this, and only by import().
export { ExerciseHelp } from '@/components/exercises/ExerciseHelp';
export { ExerciseList } from '@/components/exercises/ExerciseList';
export { TapeBoard } from '@/components/tape/TapeBoard';

export { AboutScreen } from './screens/AboutScreen';
export { AccountScreen } from './screens/AccountScreen';
export { BackupScreen } from './screens/BackupScreen';
export { BestsScreen } from './screens/BestsScreen';
export { CallListsScreen } from './screens/CallListsScreen';
export { ExercisesScreen } from './screens/ExercisesScreen';
export { LeaderboardScreen } from './screens/LeaderboardScreen';
export { ProgressScreen } from './screens/ProgressScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { SettingsTab } from './screens/SettingsTab';
export { SetupScreen } from './screens/SetupScreen';
export { TapesScreen } from './screens/TapesScreen';
