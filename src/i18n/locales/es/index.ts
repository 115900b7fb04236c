import approvals from './approvals.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import faces from './faces.json';
import formats from './formats.json';
import home from './home.json';
import leave from './leave.json';
import notifications from './notifications.json';
import punch from './punch.json';
import reports from './reports.json';
import requests from './requests.json';
import settings from './settings.json';
import sync from './sync.json';
import team from './team.json';
import timesheet from './timesheet.json';

export const es = {
  approvals,
  auth,
  common,
  errors,
  faces,
  formats,
  home,
  leave,
  notifications,
  punch,
  reports,
  requests,
  settings,
  sync,
  team,
  timesheet,
};
