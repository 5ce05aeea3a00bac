#include <sqlite3.h>

#include "core/handle.h"
#include "core/library.h"

namespace tonekiln {
namespace {

/** How long a statement waits for another process's transaction. */
constexpr int BUSY_TIMEOUT_MILLISECONDS = 10'000;

using Statement = Handle<sqlite3_stmt, sqlite3_finalize>;

int bind_value(sqlite3_stmt* statement, int index, const Json& value) {
  if (value.is_null()) return sqlite3_bind_null(statement, index);
  if (value.is_number_integer()) return sqlite3_bind_int64(statement, index, value);
  if (value.is_number()) return sqlite3_bind_double(statement, index, value);
  const auto& text = value.get_ref<const std::string&>();
  return sqlite3_bind_text64(statement, index, text.data(), text.size(), SQLITE_STATIC,
                             SQLITE_UTF8);
}

Json read_value(sqlite3_stmt* statement, int column) {
  const int type = sqlite3_column_type(statement, column);
  if (type == SQLITE_NULL) return nullptr;
  if (type == SQLITE_INTEGER) return sqlite3_column_int64(statement, column);
  if (type == SQLITE_FLOAT) return sqlite3_column_double(statement, column);
  const auto* text = reinterpret_cast<const char*>(sqlite3_column_text(statement, column));
  return std::string(text, sqlite3_column_bytes(statement, column));
}

Json read_row(sqlite3_stmt* statement) {
  Json row;
  for (int column = 0; column < sqlite3_column_count(statement); column++) {
    row[sqlite3_column_name(statement, column)] = read_value(statement, column);
  }
  return row;
}

class Database {
 public:
  Database(std::filesystem::path path, Access access) : path_(std::move(path)), access_(access) {}

  /** Also rolls back the transaction of a page that crashed. */
  Message open_connection(const Message&) {
    connection_.reset();
    const bool is_writable = access_ == Access::READ_WRITE;
    const int flags =
        is_writable ? SQLITE_OPEN_READWRITE | SQLITE_OPEN_CREATE : SQLITE_OPEN_READONLY;
    sqlite3* connection = nullptr;
    const int status = sqlite3_open_v2(path_.c_str(), &connection, flags, nullptr);
    connection_.reset(connection);
    check_status(status);
    sqlite3_busy_timeout(connection, BUSY_TIMEOUT_MILLISECONDS);
    // With a write-ahead log, a plug-in can read while the app writes.
    if (is_writable) run_script("PRAGMA journal_mode = WAL");
    return {};
  }

  Message execute_script(const Message& request) {
    run_script(request.fields.at("script"));
    return {};
  }

  Message query_rows(const Message& request) {
    const Statement statement = prepare_statement(request.fields.at("sql"));
    int index = 0;
    for (const Json& value : request.fields.at("parameters")) {
      check_status(bind_value(statement.get(), ++index, value));
    }
    Json rows = Json::array();
    while (check_status(sqlite3_step(statement.get())) == SQLITE_ROW) {
      rows.push_back(read_row(statement.get()));
    }
    return {{{"rows", std::move(rows)}}};
  }

 private:
  void run_script(const std::string& script) {
    check_status(sqlite3_exec(get_connection(), script.c_str(), nullptr, nullptr, nullptr));
  }

  Statement prepare_statement(const std::string& sql) {
    sqlite3_stmt* statement = nullptr;
    check_status(sqlite3_prepare_v2(get_connection(), sql.c_str(), -1, &statement, nullptr));
    return Statement(statement);
  }

  int check_status(int status) const {
    if (status == SQLITE_OK || status == SQLITE_ROW || status == SQLITE_DONE) return status;
    throw std::runtime_error(sqlite3_errmsg(get_connection()));
  }

  sqlite3* get_connection() const {
    if (!connection_) throw std::logic_error("The database is not open");
    return connection_.get();
  }

  const std::filesystem::path path_;
  const Access access_;
  Handle<sqlite3, sqlite3_close> connection_;
};

}  // namespace

Topic create_sql_topic(const std::filesystem::path& library_directory, Access access) {
  const auto database = std::make_shared<Database>(library_directory / "tonekiln.db", access);
  return {
      {"open", bind_method(database, &Database::open_connection)},
      {"execute", bind_method(database, &Database::execute_script)},
      {"query", bind_method(database, &Database::query_rows)},
  };
}

}  // namespace tonekiln
