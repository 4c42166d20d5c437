import { PRIVACY_WORDING, REPORT_WORDING, type InOneLanguage } from '@tutanak/domain';
import circumstances from './circumstances.ts';
import common from './common.ts';
import crash from './crash.ts';
import damageQuery from './damage-query.ts';
import driverAndVehicle from './driver-and-vehicle.ts';
import failures from './failures.ts';
import home from './home.ts';
import join from './join.ts';
import media from './media.ts';
import myReports from './my-reports.ts';
import notices from './notices.ts';
import onePhone from './one-phone.ts';
import overview from './overview.ts';
import ownRecord from './own-record.ts';
import policies from './policies.ts';
import profile from './profile.ts';
import report from './report.ts';
import review from './review.ts';
import scenario from './scenario.ts';
import sketch from './sketch.ts';
import start from './start.ts';
import typingMistakes from './typing-mistakes.ts';
import update from './update.ts';
import welcome from './welcome.ts';

/** Each feature's words are in the file of its name. */
export const APP_WORDING = {
  ...REPORT_WORDING,
  ...circumstances,
  ...common,
  ...crash,
  ...damageQuery,
  ...driverAndVehicle,
  ...failures,
  ...home,
  ...join,
  ...media,
  ...myReports,
  ...onePhone,
  ...notices,
  ...overview,
  ...ownRecord,
  ...policies,
  ...PRIVACY_WORDING,
  ...profile,
  ...report,
  ...review,
  ...scenario,
  ...sketch,
  ...start,
  ...typingMistakes,
  ...update,
  ...welcome,
};

export type Words = InOneLanguage<typeof APP_WORDING>;
