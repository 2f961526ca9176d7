// Every screen but Home, Run and the top of a tape's page. A browser fetches
// these as one file of their own, after the first screen shows. Only later.tsx
// may import this, and only by import().
export { ExerciseHelp } from '@/components/exercises/ExerciseHelp';
export { ExerciseList } from '@/components/exercises/ExerciseList';
export { CopySpeedLink } from '@/components/home/CopySpeedLink';
export { QueueNotice } from '@/components/publish/QueueNotice';
export { TapeBoard } from '@/components/tape/TapeBoard';

export { AboutScreen as About } from './screens/AboutScreen';
export { AccountScreen as Account } from './screens/AccountScreen';
export { BackupScreen as Backup } from './screens/BackupScreen';
export { BestsScreen as Bests } from './screens/BestsScreen';
export { CallListsScreen as CallLists } from './screens/CallListsScreen';
export { ExercisesScreen as Exercises } from './screens/ExercisesScreen';
export { LeaderboardScreen as Leaderboard } from './screens/LeaderboardScreen';
export { ProgressScreen as Progress } from './screens/ProgressScreen';
export { ReviewScreen as Review } from './screens/ReviewScreen';
export { SettingsTab as Settings } from './screens/SettingsTab';
export { SetupScreen as Setup } from './screens/SetupScreen';
export { TapesScreen as Tapes } from './screens/TapesScreen';
