// @ts-nocheck
import { chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { mkdtempSync, mkdirSync, writeFileSync, readFileSync } from 'node:fs';
import { chromiumOptions } from '@/tools/simulation/chromium';
import { openWith, storedRows, fixSeed } from '@/tools/simulation/page';
import { practice, rowsFor } from '@/tools/simulation/practice';
import { simulatedRun } from '@/tools/simulation/operator';
import { tapeSettings } from '@/core/tape/tape';
import { readTapeCode } from '@/core/tape/readCode';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { bundledPool } from '@/data/bundledList';
const baseURL='http://localhost:8741'; const O='/tmp/storage-shots'; mkdirSync(O,{recursive:true});
const serve=(cwd)=>new Promise(r=>{const p=spawn('node',['dist/server/main.mjs'],{cwd,env:{...process.env,PORT:'8741',DATA_DIR:mkdtempSync('/tmp/storage-d')}});p.stdout.once('data',()=>setTimeout(()=>r(p),500));});
const stop=(p)=>new Promise(r=>{p.once('exit',r);p.kill()});
const step=async(n,f)=>{ if(process.argv[2]&&!process.argv[2].includes(n))return; try{await f()}catch(e){console.log('FAILED',n,String(e).slice(0,500))}};
(async()=>{
const b=await chromium.launch(chromiumOptions());
const ctx=(o={})=>b.newContext({baseURL,serviceWorkers:'block',viewport:{width:390,height:844},...o});
const play=async(p,btn='start-run',end=true)=>{await p.getByTestId(btn).click();await p.getByTestId('call-input').waitFor();await p.waitForTimeout(800);await p.getByTestId('call-input').fill(bundledPool(122)(0).call);await p.keyboard.press('Enter');await p.waitForTimeout(300);if(end){await p.getByTestId('stop-run').click();await p.getByTestId('review-total').waitFor();await p.waitForTimeout(1200)}};
await step('old',async()=>{
 let s=await serve('/tmp/trees/released'); const c=await ctx(); await fixSeed(c,122); const old=await c.newPage();
 try{ await old.goto('/'); await play(old); await play(old,'run-again');
 console.log('1.0 keys',await old.evaluate('Object.keys(localStorage).map(k=>k.slice(0,8)).join()')); } finally {await stop(s);} s=await serve('/tmp/trees/storage');
 try{ await play(old,'run-again',false);
 const n=await c.newPage(); await n.goto('/bests'); console.log('new sees',(await n.getByTestId('bests-row').innerText()).replace(/\n/g,'|'));
 console.log('left',await n.evaluate('Object.keys(localStorage).map(k=>k.slice(0,8)).join()'));
 await old.getByTestId('stop-run').click(); await old.waitForTimeout(1500); await play(old,'run-again');
 await n.evaluate("dispatchEvent(new Event('focus'))"); await n.waitForTimeout(2000);
 console.log('new sees',(await n.getByTestId('bests-row').innerText()).replace(/\n/g,'|'), 'left',await n.evaluate('localStorage.length'), Object.entries(await storedRows(n)).filter(([k])=>k.startsWith('run')).map(([,v])=>JSON.parse(v)).map(r=>r.ending+r.total));
 }finally{await c.close();await stop(s)}
});
const s=await serve('/tmp/trees/storage');
await step('quota',async()=>{ for (const q of [1, 20000]) { const c=await ctx(); await fixSeed(c,122); const p=await c.newPage(); await p.goto('/health'); const d=await c.newCDPSession(p); await d.send('Storage.overrideQuotaForOrigin',{origin:baseURL,quotaSize:q}); await p.goto('/'); await p.waitForTimeout(3000); console.log('quota',q,(await p.locator('body').innerText()).slice(0,400).replace(/\n/g,'|')); if(q==1){await p.screenshot({path:O+'/full.png'}); await play(p); await p.screenshot({path:O+'/fullreview.png'});} await c.close();}});
await step('block',async()=>{const dir=mkdtempSync('/tmp/storage-p');mkdirSync(dir+'/Default');writeFileSync(dir+'/Default/Preferences',JSON.stringify({profile:{default_content_setting_values:{cookies:2}}}));
 const c=await chromium.launchPersistentContext(dir,{...chromiumOptions(),viewport:{width:320,height:568}});const p=await c.newPage();p.on('pageerror',e=>console.log('ERR',e.message));await p.goto(baseURL);await p.waitForTimeout(3000);console.log('blocked',(await p.locator('body').innerText()).slice(0,300).replace(/\n/g,'|'));await p.screenshot({path:O+'/blocked.png'});await c.close();});
await step('shots',async()=>{
 const tape=simulatedRun(55,tapeSettings(readTapeCode('2025-01-01-slow').tape,DEFAULT_SETTINGS));
 const rows=await rowsFor([...practice(24,3),tape,simulatedRun(60,{callSource:'weakSpots'}),simulatedRun(61,{mode:'ladder',farnsworthWpm:10})]);
 for(const [width,height] of [[320,568],[390,844],[1440,900]]){ const c=await ctx({viewport:{width,height},hasTouch:true}); const p=await c.newPage(); const shot=async n=>{await p.waitForTimeout(900);await p.screenshot({path:`${O}/${width}-${n}.png`})};
 await openWith(p,rows,'/bests'); await p.getByTestId('bests-row').first().waitFor(); await shot('1bests'); await p.getByRole('button',{name:'Backup',exact:true}).tap(); await shot('2backup');
 const dl=p.waitForEvent('download'); await p.getByTestId('backup-export').tap(); await (await dl).saveAs(O+'/backup.json');
 const j=JSON.parse(readFileSync(O+'/backup.json','utf8')); j.runs[0].id='x'; j.runs[1].total='a';
 const fc=p.waitForEvent('filechooser'); await p.getByTestId('backup-import').tap(); await (await fc).setFiles({name:'b.json',mimeType:'application/json',buffer:Buffer.from(JSON.stringify(j))}); await p.getByTestId('backup-confirm').scrollIntoViewIfNeeded(); await shot('3preview');
 await p.getByRole('button',{name:'Back',exact:true}).tap(); await p.getByRole('button',{name:/Played tapes/}).tap(); await shot('4tapes'); await p.getByRole('button',{name:/Played tapes/}).tap(); await p.getByTestId('bests-row').first().tap(); await shot('5setup'); await p.goto('/setup/2/'+'a'.repeat(64)); await p.getByText('ask for').waitFor(); await shot('6gone'); await c.close(); }
});
await b.close(); await stop(s);
})();
