<p>
  Tallyfold reads your invoices on its own server. They are not sent to an AI
  service or to any other party. There is no advertising and no tracking.
</p>

<h2>What we keep</h2>
<ul>
  <li>
    <strong>Your account:</strong> your e-mail address, appearance and default
    currency, your active sign-ins, and the id that Apple or Google gives us if
    you sign in with them.
  </li>
  <li>
    <strong>Your invoices:</strong> the files you upload, pictures of their
    pages, the details read from them, your corrections and your tags.
    Corrections help to read that vendor’s next invoice, in your workspace only.
  </li>
  <li>
    <strong>Your workspaces:</strong> their names, members and invitations, and
    how many invoices were read each month.
  </li>
  <li>
    <strong>Your subscription:</strong> the store’s purchase id and renewal
    date. We never see your payment details.
  </li>
  <li>
    <strong>Technical records:</strong> network addresses and request times, to
    limit abuse and find faults. They contain nothing from your invoices.
  </li>
</ul>

<h2>Who can see it</h2>
<p>
  Everyone in a workspace sees its invoices and the e-mail addresses of its
  members. Apple and Google are contacted only to check a sign-in or a purchase.
  Sign-in codes and invitations go through our mail provider. Everything between
  the app and the server is encrypted in transit.
</p>

<h2>How long we keep it</h2>
<p>
  Until you delete it. A deleted invoice and its file are erased within 24
  hours. You can export your invoices in Settings, and
  <a href="delete-account">delete your account</a> at any time.
</p>

<h2>Questions</h2>
<p>Write to <a href="mailto:{contact}">{contact}</a>.</p>
