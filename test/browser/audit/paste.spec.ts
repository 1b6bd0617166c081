import { defineAudit } from '../support/defineAudit';

defineAudit('paste and share', async ({ app, spec, t, auditState }) => {
  const lines = [
    spec.name,
    'Set 1',
    `1. ${spec.songs[0].title}`,
    '2. Paper Lantern (F#m)',
    '3. 歌 - Fen',
  ];
  await app.tapButtons(t('import.title'), t('paste.title'));
  await auditState('empty');
  await app.enterText(t('paste.fieldLabel'), lines.join('\n'));
  await app.getControl(/^歌/).scrollIntoViewIfNeeded();
  await auditState('lines');
  await app.tapButtons(/^Paper Lantern/);
  await auditState('line-menu');
  await app.tapButtons(t('common.close'), t('paste.confirm', { count: 3 }), t('share.title'));
  await auditState('share-menu');
  await app.tapButtons(new RegExp(`^${t('share.formats.floorSheet.label')}`));
  await app.getControl(t('share.unprintable.confirm')).waitFor();
  await auditState('unprintable');
});
