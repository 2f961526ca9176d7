#!/usr/bin/env gjs
// A window around WebKitGTK, with its storage in the folder that is named.
// WebKit's own MiniBrowser keeps nothing on disk while a test drives it.
/* global ARGV, imports */
Object.assign(imports.gi.versions, { Gtk: '3.0', WebKit2: '4.1' });
const { Gtk, WebKit2 } = imports.gi;
const [profile] = ARGV;

Gtk.init(null);
const context = new WebKit2.WebContext({
  websiteDataManager: new WebKit2.WebsiteDataManager({
    baseDataDirectory: `${profile}/data`,
    baseCacheDirectory: `${profile}/cache`,
  }),
});
const view = new WebKit2.WebView({
  webContext: context,
  isControlledByAutomation: true,
});
context.set_automation_allowed(true);
context.connect('automation-started', (_context, session) => {
  session.set_application_info(new WebKit2.ApplicationInfo());
  session.connect('create-web-view', () => view);
});
view.connect('close', () => Gtk.main_quit());
view.load_uri('about:blank');

new Gtk.Window({
  child: view,
  defaultWidth: 390,
  defaultHeight: 844,
}).show_all();
Gtk.main();
