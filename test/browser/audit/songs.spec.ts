import { defineAudit } from '../support/defineAudit';

defineAudit('song editor', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, /^W/, t('songEditor.chooseKey'));
  await auditState('song-editor');
  await app.tapButtons(t('songEditor.move'));
  await auditState('move-song');
  await app.tapButtons(t('common.close'), t('common.delete'));
  await auditState('delete-song');
  await app.tapButtons(t('common.cancel'), t('common.back'), t('common.back'), /^Ideas/);
  await app.tapButtons(t('setlistMenu.actions.addFromOtherSets'));
  await app.tapControl(/^W/, 'checkbox');
  await auditState('add-songs');
});

defineAudit('invalid song', async ({ app, t, auditState }) => {
  await app.tapButtons(/^Ideas/);
  await app.tapButtons(t('setlistDetail.addSong'));
  await app.enterText(t('song.fields.key'), 'x'.repeat(13));
  await app.enterText(t('song.fields.bpm'), '400');
  await app.tapButtons(t('common.save'));
  await auditState('field-errors');
  await app.tapButtons(t('common.back'));
  await auditState('discard');
});
