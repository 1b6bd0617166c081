import common from './common.json';
import help from './help.json';
import importExport from './importExport.json';
import play from './play.json';
import practice from './practice.json';
import setlists from './setlists.json';
import settings from './settings.json';
import share from './share.json';
import songs from './songs.json';
import spreadsheet from './spreadsheet.json';

const app = {
  ...common,
  ...setlists,
  ...songs,
  ...play,
  ...practice,
  ...importExport,
  ...share,
  ...settings,
};

export const en = { app, help, spreadsheet };
