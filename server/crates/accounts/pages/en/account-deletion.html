<p>You can delete your Seohak account, held by {{operator}}, without installing the app.</p>
<h2>How</h2>
<ol>
  <li>Open Settings in the app, or <a href="../app/settings">Settings on the web</a>.</li>
  <li>Sign in the way you signed up: by email, Apple or Google.</li>
  <li>Choose “Delete account” and confirm.</li>
</ol>
<p>
  If you cannot sign in, write to <a href="mailto:{{contact}}">{{contact}}</a> from the address you
  signed up with.
</p>
<h2>What goes at once</h2>
<p>
  Your profile and sign-in details, watchlist, trades, broker account settings, reports and blocks
  are deleted, and every device is signed out. Your other devices erase their copy when they next
  connect. If you signed up with Apple, the link to Apple is revoked. This cannot be undone, so
  export what you need first.
</p>
<h2>What stays</h2>
<p>
  Your chat messages stay without their author, shown as from “Deleted user”. Copies in a backup go
  when that backup expires. So that your other devices learn of the deletion, the random number and
  time of each sign-in are kept for up to a year, linked to no account.
</p>
