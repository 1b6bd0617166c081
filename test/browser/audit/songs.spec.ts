import { defineAudit } from '../support/defineAudit';

defineAudit('songs', async ({ app, t, auditState }) => {
  await app.tapControl(t('tabs.Songs'), 'tab');
  await auditState('list');
  await app.enterText(t('search.label'), 'xylophone');
  await auditState('no-results');
  await app.enterText(t('search.label'), 'w');
  await app.tapButtons(/^W.+BPM/, t('songDetail.showHint'));
  await auditState('song-page');
});

defineAudit('song editor', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, /^W/, t('songEditor.chooseKey'));
  await auditState('song-editor');
  await app.tapButtons(t('common.delete'));
  await auditState('delete-song');
  await app.tapButtons(t('common.cancel'), t('common.back'), t('common.back'), /^Sunday/, /^Café/);
  await app.enterText(t('song.fields.title'), 'Café');
  await app.tapButtons(t('common.save'));
  await auditState('edit-scope');
});

defineAudit('adding songs', async ({ app, t, spec, auditState }) => {
  await app.tapButtons(/^Ideas/, t('setlistMenu.actions.addFromOtherSets'));
  await app.tapControl(/^W/, 'checkbox');
  await auditState('picker');
  await app.tapButtons(t('common.back'));
  await auditState('discard');
  await app.tapButtons(t('discard.confirm'), t('setlistDetail.addSong'));
  await app.enterText(t('song.fields.title'), spec.songs[0].title.slice(0, 2));
  await auditState('suggestions');
  await app.enterText(t('song.fields.key'), 'x'.repeat(13));
  await app.enterText(t('song.fields.bpm'), '400');
  await app.enterText(t('song.fields.lengthSeconds'), '375');
  await app.tapButtons(t('common.save'));
  await auditState('field-errors');
});
