FLASK_APP=gustline.wsgi
