import { createTextFile } from '../support/fixtures';
import { defineAudit } from '../support/defineAudit';

defineAudit('import', async ({ app, spec, t, auditState }) => {
  const [{ title }] = spec.songs;
  const rows = [
    'Gigs',
    'Set,Song,Tempo,Notes,Fee',
    `${spec.name},${title},99,,1`,
    'Sunday,A,fast,,',
    ',,,B,',
  ];
  await app.tapButtons(t('import.title'));
  await app.pickFile(t('import.chooseFile'), createTextFile(`${spec.name}.csv`, ...rows));
  await app.tapButtons(/^W/);
  await auditState('import-preview');
  await app.tapButtons(t('import.change'), /^B · Song/);
  await auditState('import-field-menu');
  await app.tapButtons(t('common.close'));
  await auditState('import-columns');
  await app.tapControl(new RegExp(t('import.modes.update.label')), 'radio');
  await app.page.getByRole('group', { name: /99$/ }).scrollIntoViewIfNeeded();
  await auditState('import-update');
  await app.tapButtons(t('common.back'), t('settings.title'), t('settings.export'));
  await auditState('export');
});

defineAudit('refused import', async ({ app, t, auditState }) => {
  await app.tapButtons(t('import.title'));
  await auditState('import');
  await app.pickFile(t('import.chooseFile'), createTextFile('scan.xlsx', '%PDF-1.7\0\x01'));
  await app.getText(t('spreadsheet:unreadableTitle')).waitFor();
  await auditState('import-refusal');
});
