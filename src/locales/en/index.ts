import {notifications} from './notifications';

export const en = {notifications};
