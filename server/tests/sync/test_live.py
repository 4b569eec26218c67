import pytest
from starlette.websockets import WebSocketDisconnect


def test_socket_announces_a_new_version(client, hotel):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": hotel.admin.access_token, "orgId": hotel.id})
        first_version = socket.receive_json()["syncVersion"]

        hotel.create_supplier()

        assert socket.receive_json() == {"syncVersion": first_version + 1}


def test_socket_is_closed_for_another_organisation(client, hotel, other_hotel):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": hotel.admin.access_token, "orgId": other_hotel.id})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_socket_is_closed_for_a_wrong_token(client, hotel):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": "wrong", "orgId": hotel.id})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
