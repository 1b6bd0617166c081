import app from './app.json';
import help from './help.json';
import spreadsheet from './spreadsheet.json';

export const es = { app, help, spreadsheet };
