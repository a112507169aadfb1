<p>
  This is how {{operator}} (“the operator”) handles personal data in Seohak. Until you sign in, your
  watchlist and trades are stored only on your device.
</p>
<h2>1. What is kept</h2>
<table>
  <thead>
    <tr>
      <th>Data</th>
      <th>Purpose</th>
      <th>Kept</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Email address, or the id of your Apple or Google account</td>
      <td>Signing in</td>
      <td>Until you delete the account</td>
    </tr>
    <tr>
      <td>Nickname, default currency, times of sign-in</td>
      <td>Running the account</td>
      <td>Until you delete the account</td>
    </tr>
    <tr>
      <td>Watchlist, trades, names and settings of broker accounts</td>
      <td>Sync between devices</td>
      <td>Until you delete the account</td>
    </tr>
    <tr>
      <td>Chat messages</td>
      <td>Public chat</td>
      <td>The author is removed when you delete the account</td>
    </tr>
    <tr>
      <td>Reports, blocks and mutes</td>
      <td>Moderation</td>
      <td>Until you delete the account</td>
    </tr>
    <tr>
      <td>The address that asked for a code, and a hash of the IP address</td>
      <td>Preventing abuse</td>
      <td>About a day</td>
    </tr>
    <tr>
      <td>Apple’s token, encrypted</td>
      <td>Disconnecting from Apple at deletion</td>
      <td>Until it is revoked</td>
    </tr>
  </tbody>
</table>
<p>
  A broker’s file that you import is read on your device; the file itself is not sent to the server.
  Fetching quotes tells the server which symbols are asked for. There are no advertisements,
  analytics or tracking cookies.
</p>
<h2>2. Sharing and processors</h2>
<p>
  Personal data goes to no third party unless the law requires it. Hosting and the delivery of
  sign-in mail are entrusted to: {{processors}}
</p>
<h2>3. Erasure</h2>
<p>
  Data is removed from the database when its time is up. Copies in a backup go when that backup
  expires.
</p>
<h2>4. Your rights</h2>
<p>
  In the app you can see, correct, export and <a href="account-deletion?lang=en">delete</a> your
  data. You can also write to the contact below to ask for access, correction, erasure or a stop to
  processing. Children under 14 may not have an account.
</p>
<h2>5. Safeguards</h2>
<p>
  There are no passwords, and sign-in codes are stored only as hashes. Signing out or deleting the
  account ends the sign-in at once.
</p>
<h2>6. Privacy officer</h2>
<p>{{operator}} · <a href="mailto:{{contact}}">{{contact}}</a></p>
<p>
  In Korea you can also report a breach to the Personal Information Infringement Report Center (dial
  118).
</p>
