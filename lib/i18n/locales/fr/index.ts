import backup from './backup.json';
import billing from './billing.json';
import boards from './boards.json';
import calculators from './calculators.json';
import clients from './clients.json';
import common from './common.json';
import cuts from './cuts.json';
import fraction from './fraction.json';
import home from './home.json';
import inventory from './inventory.json';
import journal from './journal.json';
import legal from './legal.json';
import pricing from './pricing.json';
import projects from './projects.json';
import settings from './settings.json';
import sound from './sound.json';
import support from './support.json';
import tools from './tools.json';
import wood from './wood.json';

export const fr = {
  backup,
  billing,
  boards,
  calculators,
  clients,
  common,
  cuts,
  fraction,
  home,
  inventory,
  journal,
  legal,
  pricing,
  projects,
  settings,
  sound,
  support,
  tools,
  wood,
};
