from sqlalchemy import Integer, select

from gustline.database import get_db
from gustline.prepared_statements import PreparedStatement, create_parameter

DOUBLING = PreparedStatement("doubling", select(create_parameter(1, Integer()) * 2))


def test_statement_runs_again_after_a_rollback(app):
    with app.app_context():
        DOUBLING.execute(1)
        get_db().rollback()

        assert DOUBLING.execute(21).scalar_one() == 42


def test_statement_is_prepared_again_on_a_new_connection(app):
    with app.app_context():
        DOUBLING.execute(1)
        get_db().invalidate()

        assert DOUBLING.execute(21).scalar_one() == 42
