{% extends "base.html" %}
{% block title %}All done{% endblock %}
{% block content %}
<p class="lead">Any Underfoot account for <strong>{{ email }}</strong> is now deleted.</p>
<section class="card">
  <h2>What’s left</h2>
  <p>The free tools keep working on your phone, and your journal is still there.</p>
  <p><strong>If you subscribed, cancel in your app store</strong> so you aren’t charged again.</p>
</section>
{% endblock %}
