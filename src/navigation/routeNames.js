export const ROUTES = {
  signIn: 'SignIn',
  centerSignIn: 'CenterSignIn',

  today: 'Today',
  areas: 'Areas',
  areaActivities: 'AreaActivities',
  player: 'Player',
  celebration: 'Celebration',

  quickTalk: 'QuickTalk',
  sentenceBuilder: 'SentenceBuilder',
  scenes: 'Scenes',
  safetyCards: 'SafetyCards',

  schedule: 'Schedule',
  timer: 'Timer',
  tasks: 'Tasks',
  breaks: 'Breaks',

  adultGate: 'AdultGate',
  guardianSettings: 'GuardianSettings',
  teacherHome: 'TeacherHome',
};
