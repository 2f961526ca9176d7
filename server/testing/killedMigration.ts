// A program that migrates the configured database, and kills itself after as
// many changes as its argument gives. It ends normally if there are fewer.
import { readConfig } from '../config';
import { migrate } from '../db/migrate';
import { connect } from '../db/open';

const config = readConfig(process.env);
let changesLeft = Number(process.argv[2]);

const db = connect(config).withPlugin({
  transformQuery({ node }) {
    if (/^(Create|Alter|Drop|Insert)/.test(node.kind)) changesLeft -= 1;
    return node;
  },
  async transformResult({ result }) {
    if (changesLeft === 0) process.kill(process.pid, 'SIGKILL');
    return result;
  },
});

void migrate(db).then(() => db.destroy());
