import { buildLibrary } from '../../../dev/library/buildLibrary';
import { addCalendarDays, getToday } from '../../../src/model/localDate';
import { defineAudit } from '../support/defineAudit';

defineAudit('setlist', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistMenu.label'));
  await auditState('menu');
  await app.tapButtons(t('setlistMenu.actions.delete'));
  await auditState('delete-setlist');
  await app.tapButtons(t('common.cancel'), t('setlistMenu.label'), t('setlistMenu.actions.edit'));
  await app.tapButtons(new RegExp(`^${t('setlistEditor.noDate')}`));
  await auditState('setlist-editor');
});

defineAudit('dated gig', async ({ app, spec, t, auditState }) => {
  const sections = [{ name: spec.name, startPosition: 0 }];
  const songs = spec.songs.map(song => ({ ...song, lastScore: 5 as const }));
  await app.openApp(
    buildLibrary([
      { name: spec.name, date: addCalendarDays(getToday(), 200), songs, sections },
      { name: 'Past', date: '2020-09-24', songs: [] },
    ]),
  );
  await app.tapButtons(/^W/);
  await auditState('detail');
  await app.tapButtons(t('sectionEditor.add'), t('sectionEditor.atEnd'));
  await auditState('section-name');
  await app.tapButtons(t('common.save'), t('songSelection.start'), t('songSelection.selectAll'));
  await auditState('selection');
  await app.tapButtons(
    t('common.close'),
    t('setlistMenu.label'),
    t('setlistMenu.actions.duplicate'),
  );
  await auditState('home');
});

defineAudit('paused session', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistDetail.start'), t('play.exit'));
  await app.tapButtons(t('play.pause'));
  await app.getControl(t('common.resume')).waitFor();
  await auditState('detail-paused');
  await app.tapButtons(t('common.back'));
  await auditState('home');
  await app.tapButtons(/^W/, t('setlistDetail.start'));
  await auditState('active-session');
});

defineAudit('empty library', async ({ app, auditState }) => {
  await app.tapButtons(/^Ideas/);
  await auditState('no-songs');
  await app.openApp(buildLibrary([]));
  await auditState('no-setlists');
});
