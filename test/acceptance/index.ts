// Each scenario is written once, and runs in Chromium and under Jest's iOS and Android presets.
export { reminderScenarios } from './reminders';
export { templateScenarios } from './templates';
export { timelineScenarios } from './timeline';
export { travelAndSettingsScenarios } from './travelAndSettings';
