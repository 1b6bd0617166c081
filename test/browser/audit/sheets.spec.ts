import { createTextFile } from '../support/fixtures';
import { defineAudit } from '../support/defineAudit';

defineAudit('import', async ({ app, spec, t, auditState }) => {
  const [{ title }, { title: renamedTitle }] = spec.songs;
  const rows = [
    'Gigs',
    'Gig,Set,Song,Tempo,Length,Fee for the whole evening',
    `${spec.name},1,"${title}",99,3.45,1`,
    `,2,"${renamedTitle.slice(0, -1)}",96.5,,`,
    'Open air,,A,fast,,',
    ',,,80,,',
  ];
  await app.tapButtons(t('import.title'));
  await app.pickFile(t('import.chooseFile'), createTextFile(`${spec.name}.csv`, ...rows));
  await app.getControl(t('import.change')).waitFor();
  await auditState('import-preview');
  await app.tapButtons(t('import.change'), /^C · Song/);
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
