// @ts-nocheck
import { readFileSync } from 'node:fs';
import { createHash } from 'node:crypto';
import { planImport } from '@/services/backup/import';
import { MemoryStore, rowsOn } from '@/tools/simulation/memoryStore';
const sort=(k,v)=>v&&typeof v=='object'&&!Array.isArray(v)?Object.fromEntries(Object.entries(v).sort()):v;
planImport({rows:rowsOn(new MemoryStore()),lists:{copies:async()=>[]},userId:null},new TextDecoder().decode(readFileSync(process.argv[2]))).then(p=>{console.log(JSON.stringify({...p,runs:p.runs.map(r=>r.run)},sort,1)); if(p.damaged||p.damagedLists||!p.settings){console.error('skipped',p.damaged,p.damagedLists,!p.settings);process.exit(1)}},e=>{console.error(e.message);process.exit(1)});
