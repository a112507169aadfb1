<p>
  These terms govern Seohak, which {{operator}} (“the operator”) provides. By signing in you accept
  them.
</p>
<h2>1. The service</h2>
<p>
  Seohak shows US stock quotes and news, works out returns and tax from the trades you enter, and
  offers a chat room. It takes no orders and holds no assets.
</p>
<h2>2. Investing and filing tax</h2>
<p>
  Quotes, exchange rates, news and translations may be late or wrong. Nothing in Seohak is
  investment advice. Tax is an estimate from the trades you entered: check it with your broker or a
  tax adviser before you file.
</p>
<h2>3. Your account</h2>
<p>
  You must be at least 14 to have an account. Do not share a sign-in code or use someone else’s
  account. You can <a href="account-deletion?lang=en">delete your account</a> at any time.
</p>
<h2>4. Chat</h2>
<p>Chat is public, also to people who are not signed in. The following is not tolerated:</p>
<ul>
  <li>Abuse, hate, harassment and obscenity</li>
  <li>Advertising, spam, and luring people to paid tip groups or scams</li>
  <li>False information meant to move a price</li>
  <li>Other people’s personal data, and posing as another person or the operator</li>
</ul>
<p>
  You can report a message or block its author. The operator reviews reports within 24 hours, and
  may hide messages that break these terms and mute their authors.
</p>
<h2>5. Rights in content</h2>
<p>
  Quotes and news belong to their providers, and may not be harvested or redistributed without
  permission. The records you enter are yours, and you can export them at any time.
</p>
<h2>6. Liability and changes</h2>
<p>
  The operator is not liable for losses from outages or wrong information unless they come from its
  intent or negligence. A change to these terms, or the end of the service, is announced on this
  page 30 days ahead. The law of the Republic of Korea applies.
</p>
<h2>7. Contact</h2>
<p>{{operator}} · <a href="mailto:{{contact}}">{{contact}}</a></p>
