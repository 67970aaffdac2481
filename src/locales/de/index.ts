import type {Translation} from '../en';
import {activity} from './activity';
import {alert} from './alert';
import {checklist} from './checklist';
import {common} from './common';
import {errors} from './errors';
import {faq} from './faq';
import {fields} from './fields';
import {guardianAlert} from './guardianAlert';
import {history} from './history';
import {home} from './home';
import {join} from './join';
import {location} from './location';
import {network} from './network';
import {notifications} from './notifications';
import {onboarding} from './onboarding';
import {pairing} from './pairing';
import {privacy} from './privacy';
import {settings} from './settings';
import {support} from './support';
import {terms} from './terms';
import {validation} from './validation';
import {vest} from './vest';
import {wearerAlert} from './wearerAlert';
import {wearers} from './wearers';

export const de: Translation = {
  activity,
  alert,
  checklist,
  common,
  errors,
  faq,
  fields,
  guardianAlert,
  history,
  home,
  join,
  location,
  network,
  notifications,
  onboarding,
  pairing,
  privacy,
  settings,
  support,
  terms,
  validation,
  vest,
  wearerAlert,
  wearers,
};
