<h2>In the app</h2>
<ol>
  <li>Open Tallyfold and sign in.</li>
  <li>
    Go to <strong>Settings</strong> and choose <strong>Delete account</strong>.
  </li>
  <li>
    If you own a workspace that other people use, transfer it to one of them or
    delete it first.
  </li>
  <li>Confirm. You are signed out on every device.</li>
</ol>

<h2>Without the app</h2>
<p>
  Write to
  <a href="mailto:{contact}?subject=Delete%20my%20account">{contact}</a> from
  the address you sign in with, and ask us to delete your account.
</p>

<h2>What is deleted</h2>
<p>
  Your account, your memberships, and every workspace that only you belong to,
  with its invoices and tags, are deleted at once. The files are erased within
  24 hours. This cannot be undone, so export what you need first.
</p>

<h2>What stays</h2>
<ul>
  <li>
    Invoices that you added to someone else’s workspace stay there, without your
    name.
  </li>
  <li>
    <strong>Your subscription keeps renewing until you cancel it</strong> in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a
    >. We keep its purchase id, no longer linked to you, so that it can be
    restored to a new workspace.
  </li>
</ul>

<p><a href="privacy">What Tallyfold keeps, and why</a></p>
