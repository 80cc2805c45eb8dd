import { createErrorReporter } from '../settings/diagnostics/createErrorReporter';
import { deviceClock } from './deviceClock';
import { fileStore } from './fileStore';

export const errorReporter = createErrorReporter({ clock: deviceClock, fileStore });
