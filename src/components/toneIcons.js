import {
  AlertIcon,
  InfoIcon,
  SuccessIcon,
  WarningIcon,
} from '../theme/icons.js';

export const TONE_ICONS = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: SuccessIcon,
  warning: WarningIcon,
  danger: AlertIcon,
};
