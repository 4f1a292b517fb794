"""Production settings of gunicorn. WEB_CONCURRENCY and PORT set the worker count and the port."""

wsgi_app = "zumrud.wsgi:app"
# Each open socket would hold a thread under a threaded worker.
worker_class = "gevent"
keepalive = 75
