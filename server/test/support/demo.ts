import { seedDemo } from '../../src/demo';
import { apiClient, succeeded } from './client';
import { startWorld } from './world';

/** The app's path for every screen, with the demo's records in it. */
async function screenPaths(api) {
  const first = async (list) => (await api.list(list))[0];
  const property = await first('/properties');
  const unit = await first(`/units?propertyId=${property.id}`);
  const report = await first('/reports?hasProblems=true&authorType=staff');
  const request = (await api.list('/requests')).find(({ attachments }) => attachments.length > 0);
  const repair = `repairs/${(await first(`/repairs?propertyId=${property.id}`)).id}`;
  const place = `propertyId=${property.id}&unitId=${unit.id}`;
  return {
    Home: '',
    Properties: 'properties',
    Board: 'board',
    Schedule: 'schedule',
    Month: 'schedule?view=month',
    ...Object.fromEntries(
      ['move-in', 'move-out', 'reports', 'repairs', 'meters', 'approvals'].map((list) => [
        `Work ${list}`,
        `work?list=${list}`,
      ]),
    ),
    WorkList: `work/repairs?propertyId=${property.id}`,
    Property: `properties/${property.id}`,
    Unit: `properties/${property.id}/units/${unit.id}`,
    Renewals: 'renewals',
    Round: 'round',
    Outbox: 'outbox',
    Repair: repair,
    RepairEdit: `${repair}/edit`,
    RepairArrange: `${repair}/arrange`,
    RepairMoney: `${repair}/money`,
    RepairComplete: `${repair}/complete`,
    RepairIntake: `new-repair?propertyId=${property.id}`,
    Report: `reports/${report.id}`,
    ReportForm: `new-report?propertyId=${property.id}&kind=patrol`,
    ReportAmendment: `reports/${report.id}/amend`,
    Document: `document?${new URLSearchParams({ path: request.attachments[0].url, title: 'PDF' })}`,
    MonthVisits: 'month/visits',
    OwnerReports: 'month/owners',
    Case: `cases/moveout/${(await first('/move-outs?open=true')).id}`,
    MeterForm: `new-reading?${place}`,
    Request: `requests/${request.id}`,
    RequestForm: 'request-form',
    Posts: `posts?propertyId=${property.id}`,
    Post: `posts/${(await first('/posts')).id}`,
    PostForm: 'new-post',
    MessageEdit: `edit/posts/${(await first('/posts')).id}`,
    EventForm: 'event-form',
    Inbox: 'notifications',
    Settings: 'settings',
    Password: 'settings/password',
  };
}

/** A server with the demo company, and what its approver, who sees the most, can open. */
export async function startDemo(options = {}) {
  const world = await startWorld(options);
  const { companyCode, approverLogin: loginId, password } = await seedDemo(world.runtime);
  const credentials = { companyCode, loginId, password };
  const { token } = succeeded(await world.anonymous.post('/auth/sign-in', credentials));
  return { ...world, credentials, paths: await screenPaths(apiClient(world.url, token)) };
}
